// @types/sql.js does not declare the single-file build, which has the same API as the default one.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
