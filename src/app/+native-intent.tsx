export { ignoreSignInRedirect as redirectSystemPath } from '../features/auth/redirect-uri';
