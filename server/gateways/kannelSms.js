import { CODE_LIFETIME_MINUTES } from '@frontbench/rules/accounts';

const REQUEST_TIMEOUT_MS = 10_000;
const UCS2_CODING = '2';
const NON_ASCII_PATTERN = /\P{ASCII}/u;

/** The SMS interface: `send({ to, text })` resolves once the gateway accepts the message. */
export function createKannelSms(settings) {
  return {
    async send({ to, text }) {
      const query = new URLSearchParams({
        username: settings.KANNEL_USERNAME,
        password: settings.KANNEL_PASSWORD,
        from: settings.KANNEL_SENDER,
        to,
        text,
        charset: 'UTF-8',
        // Every SMS carries a code, which is useless once it has expired.
        validity: CODE_LIFETIME_MINUTES,
      });
      // Kannel's default 7-bit coding replaces other scripts with question marks.
      if (NON_ASCII_PATTERN.test(text)) query.set('coding', UCS2_CODING);
      if (settings.KANNEL_SMPP_TLVS) query.set('meta-data', `?smpp?${settings.KANNEL_SMPP_TLVS}`);

      const response = await fetch(`${settings.KANNEL_URL}/cgi-bin/sendsms?${query}`, {
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      // The body stays out of the error: a proxy's error page can echo the query string.
      await response.body?.cancel();
      if (response.status !== 202) {
        throw new Error(`Kannel sendsms returned HTTP ${response.status}; expected 202`);
      }
    },
  };
}
