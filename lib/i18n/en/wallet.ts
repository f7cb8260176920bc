/** The app's own words on the page of a Wallet pass. */
export const walletStrings = {
  untitled: 'Pass',
  formatRoute: (origin: string, destination: string) => `${origin} → ${destination}`,
  formatExpiry: (date: string) => `Valid until ${date}`,
  voided: 'The issuer marked this pass as void',
  journeyAsIssued: 'Gate and times are as issued. Wristfolio doesn’t update this pass.',
  asIssued: 'Details are as issued. Wristfolio doesn’t update this pass.',
};
