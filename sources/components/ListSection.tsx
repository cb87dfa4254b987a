import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

interface ListSectionProps extends PropsWithChildren {
    title?: string;
    footer?: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactNode {
    return (
        <View>
            {title !== undefined && <SectionHeader title={title} />}
            <Card>
                <View style={styles.rows}>
                    {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
                </View>
            </Card>
            {footer !== undefined && (
                <Text variant="footnote" color="textSecondary" style={styles.footer}>
                    {footer}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    // The card clips the first row's divider.
    rows: { marginTop: -StyleSheet.hairlineWidth },
    row: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.colors.border },
    footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
