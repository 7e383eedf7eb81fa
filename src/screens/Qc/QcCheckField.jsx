import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { RADII, SPACING, useColors } from '../../theme/index.js';
import { APPEARANCE_BY_RESULT } from './resultAppearance.js';

// Readings such as `4-5` and `-1.5` need a minus key, which the numeric keypad of iOS lacks.
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

function ResultOption({ checkLabel, result, isChecked, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { tone, icon } = APPEARANCE_BY_RESULT[result];
  const label = t(`qc.results.${result}`);
  const color = isChecked ? `${tone}Text` : 'textSecondary';
  const background = isChecked ? `${tone}Background` : 'surfaceMuted';
  return (
    <Touchable
      role="radio"
      aria-label={`${checkLabel}: ${label}`}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: colors[background],
          borderColor: colors[isChecked ? color : background],
        },
      ]}
    >
      {isChecked && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The reading and the result of `form.values.checks[checkIndex]`. */
export function QcCheckField({ form, checkIndex, nominalWidths }) {
  const { t } = useTranslation();
  const { name, pass } = form.values.checks[checkIndex];
  const label = t(`qc.checks.${name}.label`);
  const setPass = value => form.setValue(`checks[${checkIndex}].pass`, value);
  return (
    <Column gap="xs">
      <Row gap={null} justify="space-between" isWrapping>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodySmall" color="textTertiary">
          {t(`qc.checks.${name}.hint`, { nominalWidths })}
        </AppText>
      </Row>
      <Row align="flex-start">
        <Column isFlexible>
          <TextField
            form={form}
            name={`checks[${checkIndex}].value`}
            aria-label={label}
            placeholder={t('qc.readingPlaceholder')}
            suffix={t(`qc.checks.${name}.unit`)}
            keyboardType={KEYBOARD_TYPE}
            autoCorrect={false}
          />
        </Column>
        <Row role="radiogroup">
          <ResultOption
            checkLabel={label}
            result="pass"
            isChecked={pass === true}
            onPress={() => setPass(true)}
          />
          <ResultOption
            checkLabel={label}
            result="fail"
            isChecked={pass === false}
            onPress={() => setPass(false)}
          />
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { paddingRight: SPACING.sm },
  option: {
    minWidth: 72,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
