export { startServer, type Server } from './server.ts';
export { SettingError, parseSettings, type Settings, type SettingsInput } from './settings.ts';
