export { indexPending } from '../textIndex/indexPending';
