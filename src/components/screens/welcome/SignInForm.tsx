import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStrings } from '../../../hooks/useLanguage';
import { useSignIn } from '../../../hooks/useSignIn';
import { signUp } from '../../../types/api/accounts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { PasswordField } from '../../ui/PasswordField';
import { Text } from '../../ui/Text';
import { GOES_ON, TextField, VERBATIM } from '../../ui/TextField';

const LONGEST_INVITATION = Number(signUp.body.shape.invitation.unwrap().maxLength);

export function SignInForm(): ReactElement {
  const t = useStrings('welcome');
  const { form, errors, busy, asksServer, signUpMode, change, askServer, submit } = useSignIn();
  const emailField = useRef<TextInput>(null);
  const passwordField = useRef<TextInput>(null);
  const isNew = form.mode === 'signUp';
  const closed = isNew && signUpMode === 'closed';
  const asksInvitation = signUpMode === 'invitation' || !!errors.invitation || !!form.invitation;

  function switchMode(): void {
    change({ mode: isNew ? 'signIn' : 'signUp' });
    if (!isNew) askServer();
  }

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
          onBlur={askServer}
          onSubmitEditing={() => emailField.current?.focus()}
          placeholder="digest.example.org"
          inputMode="url"
          {...VERBATIM}
          {...GOES_ON}
        />
      )}
      {closed ? (
        <Banner inset message={t('signUpClosed')} />
      ) : (
        <>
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
          <PasswordField
            ref={passwordField}
            isNew={isNew}
            label={t('password')}
            error={errors.password}
            value={form.password}
            onChangeText={(password) => change({ password })}
            onSubmitEditing={() => void submit()}
          />
        </>
      )}
      {isNew && !closed && asksInvitation && (
        <TextField
          label={t('invitation')}
          hint={t('invitationHint')}
          error={errors.invitation}
          value={form.invitation}
          onChangeText={(invitation) => change({ invitation })}
          onSubmitEditing={() => void submit()}
          maxLength={LONGEST_INVITATION}
          autoComplete="off"
          returnKeyType="go"
          {...VERBATIM}
        />
      )}
      {!!errors.form && <Banner inset tone="danger" message={errors.form} />}
      <View style={styles.buttons}>
        {!closed && (
          <Button label={t(`${form.mode}.submit`)} busy={busy} onPress={() => void submit()} />
        )}
        <Button
          variant="text"
          label={t(`${form.mode}.other`)}
          disabled={busy}
          onPress={switchMode}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 }, buttons: { gap: 4, marginTop: 4 } });
