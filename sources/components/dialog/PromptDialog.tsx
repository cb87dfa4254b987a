import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { text } from '@/text';
import { MAX_FONT_SCALE, radii, spacing, typography } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Text } from '../Text';
import { Dialog } from './Dialog';

export interface PromptOptions {
    title: string;
    fieldLabel: string;
    initialValue: string;
    /** In code points, so that an emoji is one character. */
    maxLength: number;
    actionLabel: string;
    /** Receives the trimmed, non-empty value. If it rejects, the dialog stays open and shows `failureMessage`. */
    onSubmit(value: string): Promise<void>;
    failureMessage: string;
}

interface PromptDialogProps extends PromptOptions {
    isVisible: boolean;
    onClose(isSubmitted: boolean): void;
}

export function PromptDialog({ maxLength, onSubmit, onClose, ...props }: PromptDialogProps): ReactNode {
    const palette = usePalette();
    const inputRef = useRef<TextInput>(null);
    const [value, setValue] = useState(props.initialValue);
    const [failureMessage, setFailureMessage] = useState<string | null>(null);

    const length = [...value.trim()].length;
    const isValid = length > 0 && length <= maxLength;
    const errorMessage = length > maxLength ? text.common.tooLong(maxLength) : failureMessage;
    useAnnouncement(errorMessage);

    const submitValue = useAsyncAction(async () => {
        if (!isValid) {
            return;
        }
        try {
            await onSubmit(value.trim());
            onClose(true);
        } catch {
            setFailureMessage(props.failureMessage);
        }
    });

    return (
        <Dialog
            title={props.title}
            isVisible={props.isVisible}
            action={{ label: props.actionLabel, isDisabled: !isValid, onPress: submitValue }}
            onCancel={() => onClose(false)}
            // `autoFocus` does not open Android's keyboard inside a modal.
            onShow={() => inputRef.current?.focus()}
        >
            <View style={styles.labels}>
                <Text aria-hidden variant="footnote" color="textSecondary">
                    {props.fieldLabel}
                </Text>
                <Text variant="code" color="textSecondary">
                    {length}/{maxLength}
                </Text>
            </View>
            <TextInput
                ref={inputRef}
                aria-label={props.fieldLabel}
                value={value}
                onChangeText={setValue}
                onSubmitEditing={submitValue}
                selectTextOnFocus
                clearButtonMode="while-editing"
                returnKeyType="done"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                selectionColor={palette.accent}
                style={[styles.input, { outlineColor: errorMessage === null ? palette.accent : palette.dangerText }]}
            />
            {errorMessage !== null && (
                <Text variant="footnote" color="dangerText">
                    {errorMessage}
                </Text>
            )}
        </Dialog>
    );
}

const styles = StyleSheet.create((theme) => ({
    labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
    input: {
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        color: theme.colors.textPrimary,
        padding: spacing.md,
        outlineStyle: 'solid',
        outlineWidth: 1,
        borderRadius: radii.md,
        backgroundColor: theme.colors.background,
    },
}));
