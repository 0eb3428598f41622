import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { errorText } from '../i18n';
import { radius, space, themed } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  tone?: 'accent' | 'bad';
  icon?: IconName;
  /** Buttons, below the message. */
  children?: ReactNode;
}

/** A tinted box for something that the user should read. */
export function Notice({ message, title, tone = 'accent', icon, children }: Props): ReactElement {
  const styles = useStyles();
  const usualIcon = tone === 'bad' ? 'alert-circle-outline' : 'information-circle-outline';
  return (
    <View role={tone === 'bad' ? 'alert' : undefined} style={[styles.box, styles[tone]]}>
      <Icon name={icon ?? usualIcon} size={20} tone={tone} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="callout" bold>
            {title}
          </Text>
        )}
        <Text variant="callout" tone={title ? 'secondary' : 'strong'}>
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

/** Shows a text, or the words for anything thrown. Without an error it shows nothing. */
export function ErrorBox({ error }: { error: unknown }): ReactElement | null {
  if (!error) return null;
  return <Notice tone="bad" message={typeof error === 'string' ? error : errorText(error)} />;
}

const useStyles = themed((colors) => ({
  box: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.lg },
  accent: { backgroundColor: colors.accentWash },
  bad: { backgroundColor: colors.badWash },
  words: { flex: 1, gap: 2 },
  // A link button's own padding is pulled back, so that its label lines up with the message.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -space.sm,
    marginBottom: -space.sm,
  },
}));
