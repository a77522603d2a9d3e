interface ImportMeta {
  env: { SMULTRON_API_URL: string; SMULTRON_MAILBOX_URL: string };
}

declare module '*?url' {
  const url: string;
  export default url;
}

declare module '*.css';
