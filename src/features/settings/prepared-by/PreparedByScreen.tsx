import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { SCREEN_MARGIN } from '../../../ui/tokens';
import { DETAIL_FIELDS } from './detailFields';
import { usePreparedByForm } from './usePreparedByForm';

const styles = StyleSheet.create({ frame: { flex: 1 } });

export function PreparedByScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const form = usePreparedByForm();
  const inputs = useRef<(TextInput | null)[]>([]);
  return (
    <Screen
      title="Prepared by"
      onBack={navigation.goBack}
      actions={<Button label="Done" variant="plain" isCompact onPress={navigation.goBack} />}
    >
      {/* iOS insets the scroll view itself. Android does not resize an edge-to-edge window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.frame}>
        <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}>
            <Text color="secondary">
              These details are printed on each report. Leave out any that you don’t need.
            </Text>
            <Card className="gap-3 p-4">
              {DETAIL_FIELDS.map(({ key, label, inputProps }, fieldIndex) => {
                const isLastField = fieldIndex === DETAIL_FIELDS.length - 1;
                return (
                  <TextField
                    key={key}
                    ref={(input) => void (inputs.current[fieldIndex] = input)}
                    {...inputProps}
                    label={label}
                    value={form.entries[key]}
                    error={form.getError(key)}
                    autoCorrect={false}
                    enterKeyHint={isLastField ? 'done' : 'next'}
                    submitBehavior={isLastField ? 'blurAndSubmit' : 'submit'}
                    onChangeText={(text) => form.changeEntry(key, text)}
                    onSubmitEditing={() => inputs.current[fieldIndex + 1]?.focus()}
                    onBlur={form.finishEntry}
                  />
                );
              })}
            </Card>
            <Text size="caption" color="secondary" className="px-4">
              A CEA number is a property agent’s registration with the Council for Estate Agencies.
            </Text>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}
