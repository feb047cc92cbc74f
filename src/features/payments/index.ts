export { PayButton } from './attempts/PayButton';
export { usePaymentAttempt, type PaymentAttempt } from './attempts/usePaymentAttempt';
export { usePaymentRecovery } from './attempts/usePaymentRecovery';
export { PaymentStatusBadge } from './history/PaymentStatusBadge';
export { formatMethodName } from './methodDisplay';
export { PaymentMethodPicker } from './picker/PaymentMethodPicker';
export { usePaymentSelection, type PaymentSelection } from './picker/usePaymentSelection';
