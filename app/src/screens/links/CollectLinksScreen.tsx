import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, Screen, Sheet, Text, Unread } from '../../components';
import { LinkCard } from '../../components/links/LinkCard';
import { LinkForm } from '../../components/links/LinkForm';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;

export default function CollectLinksScreen({ route }: ScreenProps<'CollectLinks'>): ReactElement {
  const { t } = useTranslation('links');
  const { albumId } = route.params;
  const query = useQuery({
    queryKey: ['links', albumId],
    queryFn: () => getClient().links.list(albumId),
  });
  const [creating, setCreating] = useState(false);
  const links = query.data;

  return (
    <Screen
      grouped
      title={t('title')}
      footer={links && <Button icon="add" label={t('new')} onPress={() => setCreating(true)} />}
    >
      {!links && <Unread query={query} />}
      {links?.length === 0 && (
        <EmptyState icon="link-outline" title={t('none.title')} message={t('intro')} />
      )}
      {!!links?.length && (
        <Text variant="callout" tone="secondary">
          {t('intro')}
        </Text>
      )}
      {links?.some(({ url, active }) => active && LOOPBACK.test(url)) && (
        <Notice message={t('local')} />
      )}
      {links?.map((link) => (
        <LinkCard key={link.id} link={link} />
      ))}
      <Sheet visible={creating} title={t('new')} onClose={() => setCreating(false)}>
        <LinkForm albumId={albumId} onCreated={() => setCreating(false)} />
      </Sheet>
    </Screen>
  );
}
