import type { Person } from '@keepsake/core/people/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Unread, confirm, toastError } from '../../components';
import { FaceGrid } from '../../components/search/FaceGrid';
import { PersonCard } from '../../components/search/PersonCard';
import { usePeople } from '../../lib/search/reads';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';

export function MergePeopleScreen({ navigation, route }: ScreenProps<'MergePeople'>): ReactElement {
  const { t } = useTranslation('search');
  const { personId } = route.params;
  const people = usePeople();
  const others = people.data?.filter(({ id }) => id !== personId);

  async function merge(other: Person): Promise<void> {
    const agreed = await confirm({
      title: other.name
        ? t('person.mergeWith', { name: other.name })
        : t('person.mergeWithUnnamed'),
      message: t('person.mergeMessage'),
      confirmLabel: t('person.mergeConfirm'),
    });
    if (!agreed) return;
    await getClient().people.merge(personId, other.id);
    navigation.popTo('Person', { personId });
  }

  return (
    <Screen title={t('person.mergeTitle')} scroll={false}>
      {!others && <Unread query={people} />}
      {others?.length === 0 && <EmptyState icon="people-outline" title={t('person.nobodyElse')} />}
      {!!others?.length && (
        <FaceGrid
          entries={others}
          draw={(person) => (
            <PersonCard person={person} onPress={() => void merge(person).catch(toastError)} />
          )}
        />
      )}
    </Screen>
  );
}
