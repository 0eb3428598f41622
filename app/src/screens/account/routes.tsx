import { AccountSecurityRow, TwoFactorRow } from '../../components/account/SecurityRows';
import type { Area, StackRoute } from '../../navigation/types';
import AccountSecurityScreen from './AccountSecurityScreen';
import AddAuthenticatorScreen from './AddAuthenticatorScreen';
import AddPasskeyScreen from './AddPasskeyScreen';
import BackupCodesScreen from './BackupCodesScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import LogInScreen from './LogInScreen';
import LostAuthenticatorScreen from './LostAuthenticatorScreen';
import RecoverScreen from './RecoverScreen';
import RemovePasskeyScreen from './RemovePasskeyScreen';
import ReplacePhraseScreen from './ReplacePhraseScreen';
import SignUpScreen from './SignUpScreen';
import TurnOffTwoFactorScreen from './TurnOffTwoFactorScreen';
import TwoFactorScreen from './TwoFactorScreen';
import WelcomeScreen from './WelcomeScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Welcome: undefined;
    SignUp: undefined;
    LogIn: undefined;
    Recover: undefined;
    LostAuthenticator: undefined;
    AccountSecurity: undefined;
    ChangePassword: undefined;
    ReplacePhrase: undefined;
    TwoFactor: undefined;
    TwoFactorSetup: undefined;
    BackupCodes: undefined;
    TurnOffTwoFactor: undefined;
    AddPasskey: undefined;
    RemovePasskey: { id: string };
  }
}

const newcomer: StackRoute['when'] = ['signed_out'];
const outside: StackRoute['when'] = ['signed_out', 'expired'];
/** A swipe at the edge would throw away a phrase or codes that are being written down. */
const noSwipe = { gestureEnabled: false };

export const accountArea: Area = {
  screens: [
    { name: 'Welcome', component: WelcomeScreen, path: 'welcome', when: newcomer },
    { name: 'SignUp', component: SignUpScreen, path: 'sign-up', when: newcomer, options: noSwipe },
    { name: 'LogIn', component: LogInScreen, path: 'log-in', when: outside },
    { name: 'Recover', component: RecoverScreen, path: 'recover', when: outside },
    {
      name: 'LostAuthenticator',
      component: LostAuthenticatorScreen,
      path: 'lost-authenticator',
      when: outside,
    },
    { name: 'AccountSecurity', component: AccountSecurityScreen, path: 'security' },
    { name: 'ChangePassword', component: ChangePasswordScreen, path: 'security/password' },
    {
      name: 'ReplacePhrase',
      component: ReplacePhraseScreen,
      path: 'security/phrase',
      options: noSwipe,
    },
    { name: 'TwoFactor', component: TwoFactorScreen, path: 'two-factor' },
    {
      name: 'TwoFactorSetup',
      component: AddAuthenticatorScreen,
      path: 'two-factor/setup',
      options: noSwipe,
    },
    {
      name: 'BackupCodes',
      component: BackupCodesScreen,
      path: 'two-factor/backup-codes',
      options: noSwipe,
    },
    { name: 'TurnOffTwoFactor', component: TurnOffTwoFactorScreen, path: 'two-factor/off' },
    { name: 'AddPasskey', component: AddPasskeyScreen, path: 'two-factor/passkeys/add' },
    {
      name: 'RemovePasskey',
      component: RemovePasskeyScreen,
      path: 'two-factor/passkeys/:id/remove',
    },
  ],
  // Setting up two-factor means leaving for the authenticator, and the app may lock meanwhile.
  outlastsLock: true,
  settingsRows: { security: [TwoFactorRow, AccountSecurityRow] },
};
