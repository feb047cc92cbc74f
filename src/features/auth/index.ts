export { allowBlank } from './allowBlank';
export { CodeStep, type SentCodeProps } from './CodeStep';
export { ContactFields } from './ContactFields';
export { EmailCodeFlow } from './EmailCodeFlow';
export { getNextFieldProps } from './getNextFieldProps';
export { ResetPasswordScreen } from './ResetPasswordScreen';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
export { useTokenRenewal } from './useTokenRenewal';
