export { advice } from '../en/advice';
