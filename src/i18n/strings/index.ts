// Each export's name is the first segment of its keys, as in `t('common.cancel')`.
export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { fieldErrors } from './fieldErrors';
export { fleet } from './fleet';
export { notices } from './notices';
export { payments } from './payments';
export { shell } from './shell';
export { truck } from './truck';
export { units } from './units';
