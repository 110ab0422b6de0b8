export const sharing = {
  fileCount_one: '{{count}} file',
  fileCount_other: '{{count}} files',
  downloadAll: 'Download all',
  showMore: 'Show more',
  bundleTitle: 'Dispatch documents',
  groups: {
    equipment: 'Equipment documents',
    operator: 'Operator documents',
    formerOperator: 'Previous operator documents',
    job: 'Job documents',
  },
  channels: { kakao: 'KakaoTalk', email: 'E-mail', other: 'Another app' },

  viewer: { loading: 'Opening the document', page: 'Page {{pageNumber}} of {{pageCount}}' },

  qualDocs: {
    title: 'Qualification documents',
    equipment: 'Equipment',
    operator: 'Operator',
    formerOperator: 'Previous operator',
    download: 'Download {{title}}',
    cancelled: 'Access ended when the dispatch was cancelled.',
    expired: 'Access ended three years after the job.',
    withheld: 'Not available yet: {{names}}',
    withheldDetail: 'The supplier needs to mask the ID number in My equipment first.',
  },

  sheet: {
    title: 'Share documents',
    channel: 'Send by',
    recipient: 'Send to',
    hints: {
      kakao: 'Pick KakaoTalk in the list that opens. ID numbers stay masked.',
      email: 'We send a link. ID numbers stay masked.',
    },
    submit: {
      kakao_one: 'Share {{count}} file',
      kakao_other: 'Share {{count}} files as one PDF',
      email_one: 'Send link to {{count}} file',
      email_other: 'Send link to {{count}} files',
    },
    chooseDocuments: 'Choose documents to share',
    queued: 'E-mail queued',
    shared: 'Added to the share log',
    confirmTitle: 'Did you send it on KakaoTalk?',
    confirmMessage: 'Your phone does not tell us. If you did, we add it to the share log.',
    confirmSent: 'Yes, I sent it',
    confirmNotSent: 'No',
  },

  log: {
    title: 'Share log',
    empty: 'Nothing shared yet. Tap Share to send documents by KakaoTalk or e-mail.',
    cancelled: 'The documents of a cancelled dispatch cannot be shared.',
    statuses: {
      queued: 'Queued',
      sent: 'Sent',
      failed: 'Not delivered',
      expired: 'Link expired',
      revoked: 'Link revoked',
    },
    hints: {
      queued: 'It is sent automatically.',
      sent: 'Open until {{time}}',
      failed: 'Check the address and share again.',
    },
    revoke: 'Revoke',
    revokeLabel: 'Revoke the link sent to {{recipient}}',
    revokeTitle: 'Revoke this link?',
    revokeMessage: '{{recipient}} can no longer open it. Copies already downloaded stay with them.',
    revokeConfirm: 'Revoke link',
    revoked: 'The link no longer opens',
  },

  downloads: {
    title: 'Who downloaded your documents',
    empty: 'Nobody has downloaded your qualification documents yet.',
    throughLink: 'Through a link from {{userName}}',
  },

  errors: {
    fileNeedsReview: 'This file is available once its owner has masked the ID number.',
    qualDocAccessEnded: 'The qualification documents of this dispatch are no longer available.',
    documentNotRendered: 'A document is still being made. Try again in a moment.',
  },
};
