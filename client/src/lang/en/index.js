export { default as errors } from './errors.json';
