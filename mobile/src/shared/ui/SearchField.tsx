import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export const MAX_SEARCH_LENGTH = 60;

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      {...props}
    />
  );
}
