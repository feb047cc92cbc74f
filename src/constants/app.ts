export const APP_NAME = 'Drayside';
export const APP_SCHEME = 'drayside';
