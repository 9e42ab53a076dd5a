import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useAccount } from '../../../hooks/useAccount';
import { useStrings } from '../../../hooks/useLanguage';
import type { Failure } from '../../../types/client';
import { isRefusal } from '../../../utils/api/send';
import { passwordError } from '../../../utils/api/signInForm';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { PasswordField } from '../../ui/PasswordField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GOES_ON } from '../../ui/TextField';
import { useToast } from '../../ui/ToastProvider';

type Errors = Partial<Record<'password' | 'newPassword' | 'form', string>>;

export function PasswordScreen(): ReactElement {
  const [t, welcome] = [useStrings('settings'), useStrings('welcome')];
  const failures = useStrings('failures');
  const [navigation, toast, { changePassword }] = [useNavigation(), useToast(), useAccount()];
  const [form, setForm] = useState({ password: '', newPassword: '' });
  const [errors, setErrors] = useState<Errors>({});
  const [busy, setBusy] = useState(false);
  const newField = useRef<TextInput>(null);

  const field = (name: keyof typeof form): object => ({
    value: form[name],
    error: errors[name],
    onChangeText(text: string) {
      setForm({ ...form, [name]: text });
      setErrors({ ...errors, [name]: undefined });
    },
  });

  function describe(failure: Failure): Errors {
    if (failure.code === 'wrongPassword') return { password: welcome('wrongPassword') };
    if (failure.code === 'tooManyAttempts') return { form: welcome('tooManyAttempts') };
    const doubt = isRefusal(failure) ? '' : ` ${t('passwordUnconfirmed')}`;
    return { form: failures(failure.kind) + doubt };
  }

  async function submit(): Promise<void> {
    if (busy) return;
    const found = {
      password: passwordError(form.password, welcome),
      newPassword:
        passwordError(form.newPassword, welcome) ??
        (form.newPassword === form.password ? t('passwordSame') : undefined),
    };
    setErrors(found);
    if (found.password ?? found.newPassword) return;
    setBusy(true);
    const failure = await changePassword(form);
    setBusy(false);
    const stillHere = navigation.isFocused();
    if (failure && stillHere) return setErrors(describe(failure));
    toast.show({
      message: failure ? Object.values(describe(failure)).join() : t('passwordChanged'),
    });
    if (stillHere) navigation.goBack();
  }

  return (
    <Screen
      title={t('changePassword')}
      onBack={() => navigation.goBack()}
      scroll
      footer={<Button label={t('changePassword')} busy={busy} onPress={() => void submit()} />}
    >
      <View style={styles.form}>
        <Text color="muted">{t('passwordIntro')}</Text>
        <PasswordField
          isNew={false}
          label={t('currentPassword')}
          onSubmitEditing={() => newField.current?.focus()}
          {...GOES_ON}
          {...field('password')}
        />
        <PasswordField
          ref={newField}
          isNew
          label={t('newPassword')}
          onSubmitEditing={() => void submit()}
          {...field('newPassword')}
        />
        {!!errors.form && <Banner inset tone="danger" message={errors.form} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 } });
