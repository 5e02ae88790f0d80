import { Pressable, StyleSheet, Text, View } from 'react-native';

interface PanelChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One condition of the simulator with its values. */
export function PanelChoice<Value>({ label, options, value, onChange }: PanelChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <Text style={[styles.text, styles.label]}>{label}</Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.option, option.value === value && styles.selectedOption]}
          >
            <Text style={styles.text}>{option.label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { color: '#FFFFFF', fontSize: 12 },
  label: { width: 72, paddingTop: 7, opacity: 0.75 },
  options: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  option: { paddingHorizontal: 8, paddingVertical: 7, borderRadius: 6, backgroundColor: '#2C3A46' },
  selectedOption: { backgroundColor: '#0B6FAE' },
});
