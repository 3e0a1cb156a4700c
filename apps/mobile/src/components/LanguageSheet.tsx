export { getLanguageName } from './languageOptions';
