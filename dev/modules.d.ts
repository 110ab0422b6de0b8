// Vite's own client types would also redeclare '*.png', which the app declares as Metro resolves it.
declare module '*.css';

declare module '*?url' {
  const url: string;
  export default url;
}
