import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, toastError } from '..';
import { onDrop } from '../../platform/picker';
import { radius, space, themed } from '../../theme';

interface Props {
  onDropped(picked: { id: string; name: string }): Promise<void>;
}

/** Takes files dropped anywhere on the window, and covers its parent while they hover. */
export function DropTarget({ onDropped }: Props): ReactElement | null {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const [hovering, setHovering] = useState(false);
  useEffect(
    () => onDrop((picked) => void onDropped(picked).catch(toastError), setHovering),
    [onDropped],
  );
  if (!hovering) return null;
  return (
    <View style={styles.cover}>
      <View style={styles.frame}>
        <EmptyState
          icon="cloud-upload-outline"
          title={t('add.drop')}
          message={t('add.dropMessage')}
        />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    padding: space.sm,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  frame: {
    flex: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.group,
  },
}));
