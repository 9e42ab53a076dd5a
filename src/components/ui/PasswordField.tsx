import { useState, type ComponentProps, type ReactElement } from 'react';
import { useStrings } from '../../hooks/useLanguage';
import { passwordSchema } from '../../types/api/accounts';
import { IconButton } from './Button';
import { TextField, VERBATIM } from './TextField';

interface Props extends ComponentProps<typeof TextField> {
  /** The reader is choosing it, rather than giving the one that they have. */
  isNew: boolean;
}

export function PasswordField({ isNew, ...field }: Props): ReactElement {
  const t = useStrings('welcome');
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField
      hint={isNew ? t('passwordHint', { least: Number(passwordSchema.minLength) }) : undefined}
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
      {...field}
    />
  );
}
