// Inlined, so that a browser that has gone offline still has them.
export { default as tones } from '../assets/tones/inline.json';
