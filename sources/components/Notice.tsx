import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

/** With less room than this, the action moves below the message. */
const MIN_MESSAGE_WIDTH = 180;

interface NoticeProps {
    message: string;
    title?: string;
    action?: TextButtonProps;
}

/** A row that needs the user's attention. Place it in a `Card` or a `ListSection`. */
export function Notice({ message, title, action }: NoticeProps): ReactNode {
    return (
        <View style={styles.notice}>
            <View accessible style={styles.content}>
                <Icon name="alert-circle" color="accentText" />
                <View style={styles.labels}>
                    {title !== undefined && <Text variant="footnoteStrong">{title}</Text>}
                    <Text variant="footnote">{message}</Text>
                </View>
            </View>
            {action && <TextButton {...action} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: spacing.md,
        paddingHorizontal: spacing.lg,
        backgroundColor: theme.colors.accentTint,
    },
    content: {
        flexGrow: 1,
        flexBasis: MIN_MESSAGE_WIDTH,
        flexDirection: 'row',
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    labels: { flex: 1 },
}));
