import { setLocale } from 'yup';

// yup's own message pretty-prints the value, which turns 4 KB of nested arrays into 8 MB.
// A schema takes its messages when it is built, so import this module before any schema.
setLocale({ mixed: { notType: '${path} must be of type ${type}' } });
