import { fakeExpoModule, onNewPhone } from '../native-modules';

/** The phone's mail app. */
export const mailApp = { drafts: [] as object[] };

onNewPhone(() => (mailApp.drafts = []));

fakeExpoModule('ExpoMailComposer', {
  isAvailableAsync: async () => true,
  async composeAsync(draft: object) {
    mailApp.drafts.push(draft);
    return { status: 'saved' };
  },
});
