import type { Invitation } from '@keepsake/core/sharing/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, toastError } from '..';
import { useSubmit } from '../../lib/account/use-submit';
import { useSharing, useSyncOnOpen } from '../../lib/sharing/reads';
import { getClient } from '../../state/engine';
import { ConfirmAddress } from './ConfirmAddress';
import { SafetyCode } from './SafetyCode';

function InvitationNotice({ id, type, from, canAccept }: Invitation): ReactElement {
  const { t } = useTranslation('sharing');
  const accept = useSubmit(() => getClient().sharing.acceptPartner(id), toastError);
  const decline = useSubmit(() => getClient().sharing.leave(id), toastError);
  if (!canAccept)
    return <Notice icon="time-outline" message={t(`received.waiting_${type}`, { from })} />;
  return (
    <Notice icon="people-outline" message={t('received.offer', { from })}>
      <Button kind="link" label={t('received.accept')} busy={accept.busy} onPress={accept.submit} />
      <Button
        kind="link"
        label={t('received.decline')}
        busy={decline.busy}
        onPress={decline.submit}
      />
    </Notice>
  );
}

function ChangedKeys({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('sharing');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Notice tone="bad" title={t('safety.changedTitle', { email })} message={t('safety.changed')}>
        <Button kind="link" label={t('safety.compare')} onPress={() => setOpen(true)} />
      </Notice>
      <Sheet visible={isOpen} title={email} onClose={() => setOpen(false)}>
        <SafetyCode email={email} />
      </Sheet>
    </>
  );
}

/** Whatever waits for the user before something can be received. */
export function Invitations({ only }: { only?: Invitation['type'] }): ReactElement {
  useSyncOnOpen();
  const { invitations = [], changedKeys = [] } = useSharing().data ?? {};
  return (
    <>
      <ConfirmAddress />
      {changedKeys.map((email) => (
        <ChangedKeys key={email} email={email} />
      ))}
      {invitations
        .filter(({ type }) => !only || type === only)
        .map((invitation) => (
          <InvitationNotice key={invitation.id} {...invitation} />
        ))}
    </>
  );
}
