import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { text } from '@/text';
import { sizes, spacing } from '@/theme/tokens';

import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

interface DialogProps extends PropsWithChildren {
    title: string;
    action: ButtonProps;
    isVisible: boolean;
    onCancel(): void;
    onShow?(): void;
}

/** A card over a backdrop, above the keyboard, with Cancel and one action. Android's Back cancels it. */
export function Dialog({ title, action, isVisible, onCancel, onShow, children }: DialogProps): ReactNode {
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType={isMotionReduced ? 'none' : 'fade'}
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            visible={isVisible}
            onRequestClose={onCancel}
            onShow={onShow}
        >
            <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top }]}>
                <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.container}
                >
                    <View style={styles.dialog}>
                        <Card>
                            <View style={styles.content}>
                                <Text role="heading" variant="headline">
                                    {title}
                                </Text>
                                {children}
                                <View style={styles.buttons}>
                                    <View style={styles.button}>
                                        <Button variant="secondary" label={text.common.cancel} onPress={onCancel} />
                                    </View>
                                    <View style={styles.button}>
                                        <Button {...action} />
                                    </View>
                                </View>
                            </View>
                        </Card>
                    </View>
                </ScrollView>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create((theme) => ({
    backdrop: { flex: 1, backgroundColor: theme.colors.backdrop },
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
    dialog: { width: '100%', maxWidth: sizes.maxMessageWidth },
    content: { gap: spacing.sm, padding: spacing.xl },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
    button: { flexGrow: 1 },
}));
