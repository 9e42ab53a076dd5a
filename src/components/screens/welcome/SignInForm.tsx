import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useSignIn } from '../../../hooks/useSignIn';
import { useStrings } from '../../../hooks/useStrings';
import { passwordSchema } from '../../../types/api/accounts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
const GOES_ON = { returnKeyType: 'next', submitBehavior: 'submit', blurOnSubmit: false } as const;

export function SignInForm(): ReactElement {
  const t = useStrings('welcome');
  const { form, errors, busy, asksServer, change, submit } = useSignIn();
  const [revealed, setRevealed] = useState(false);
  const emailField = useRef<TextInput>(null);
  const passwordField = useRef<TextInput>(null);
  const isNew = form.mode === 'signUp';
  return (
    <View style={styles.form}>
      <Text variant="articleTitle" heading={2}>
        {t(`${form.mode}.title`)}
      </Text>
      {asksServer && (
        <TextField
          label={t('server')}
          hint={t('serverHint')}
          error={errors.server}
          value={form.server}
          onChangeText={(server) => change({ server })}
          onSubmitEditing={() => emailField.current?.focus()}
          placeholder="digest.example.org"
          inputMode="url"
          {...VERBATIM}
          {...GOES_ON}
        />
      )}
      <TextField
        ref={emailField}
        label={t('email')}
        error={errors.email}
        value={form.email}
        onChangeText={(email) => change({ email })}
        onSubmitEditing={() => passwordField.current?.focus()}
        inputMode="email"
        autoComplete="username"
        {...VERBATIM}
        {...GOES_ON}
      />
      <TextField
        ref={passwordField}
        label={t('password')}
        hint={isNew ? t('passwordHint', { least: Number(passwordSchema.minLength) }) : undefined}
        error={errors.password}
        value={form.password}
        onChangeText={(password) => change({ password })}
        onSubmitEditing={() => void submit()}
        secureTextEntry={!revealed}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        returnKeyType="go"
        trailing={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            label={t(revealed ? 'conceal' : 'reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        }
        {...VERBATIM}
      />
      {!!errors.form && <Banner inset tone="danger" message={errors.form} />}
      <View style={styles.buttons}>
        <Button label={t(`${form.mode}.submit`)} busy={busy} onPress={() => void submit()} />
        <Button
          variant="text"
          label={t(`${form.mode}.other`)}
          disabled={busy}
          onPress={() => change({ mode: isNew ? 'signIn' : 'signUp' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 }, buttons: { gap: 4, marginTop: 4 } });
