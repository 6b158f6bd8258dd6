import {useState} from 'react';

import {getFieldErrors} from './describeFailure';

/** Holds a form's text. A field shows its error from the useBackupTask `task` until an edit. */
export const useFormFields = (initialValues, {failure, clearFailure}) => {
  const [values, setValues] = useState(initialValues);

  const getFieldProps = name => {
    const error = getFieldErrors(failure)[name];
    return {
      value: values[name],
      error,
      onChangeText: text => {
        setValues(previousValues => ({...previousValues, [name]: text}));
        if (error) {
          clearFailure();
        }
      },
    };
  };

  return {values, getFieldProps};
};
