import { StyleSheet } from 'react-native';
import { FONT_FAMILIES } from '../../theme/index.js';
import { TextField } from './TextField.jsx';

export function QuantityField({ unit, ...fieldProps }) {
  return (
    <TextField
      inputMode="decimal"
      suffix={unit}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.semiBold, fontVariant: ['tabular-nums'] },
});
