import { once } from 'node:events';
import http from 'node:http';
import { createKannelSms } from '../../gateways/kannelSms.js';

const GATEWAY_PASSWORD = 'p&ss +1';
let lastQuery;

const gateway = http.createServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
  lastQuery = Object.fromEntries(searchParams);
  if (pathname !== '/cgi-bin/sendsms') response.writeHead(404).end();
  else if (lastQuery.password !== GATEWAY_PASSWORD) response.writeHead(403).end(request.url);
  else response.writeHead(202).end('0: Accepted for delivery');
});

beforeAll(() => once(gateway.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(gateway.close(), 'close'));

function sendSms(text, settingOverrides) {
  const sms = createKannelSms({
    KANNEL_URL: `http://127.0.0.1:${gateway.address().port}`,
    KANNEL_USERNAME: 'frontbench',
    KANNEL_PASSWORD: GATEWAY_PASSWORD,
    KANNEL_SENDER: 'ARAVLI',
    ...settingOverrides,
  });
  return sms.send({ to: '+919876543210', text });
}

test('sends Latin text in the default coding, valid for five minutes', async () => {
  await sendSms('Code 123456 & more');

  expect(lastQuery).toEqual({
    username: 'frontbench',
    password: GATEWAY_PASSWORD,
    from: 'ARAVLI',
    to: '+919876543210',
    text: 'Code 123456 & more',
    charset: 'UTF-8',
    validity: '5',
  });
});

test('sends Hindi text as UCS-2', async () => {
  await sendSms('अरावली');

  expect(lastQuery).toMatchObject({ text: 'अरावली', coding: '2' });
});

test('sends the DLT ids as SMPP meta-data', async () => {
  await sendSms('Code 123456', { KANNEL_SMPP_TLVS: 'dlt_entity_id=1101&dlt_template_id=1107' });

  expect(lastQuery['meta-data']).toBe('?smpp?dlt_entity_id=1101&dlt_template_id=1107');
});

test('rejects a refusal with an error that holds only the status', async () => {
  await expect(sendSms('Code 123456', { KANNEL_PASSWORD: 'wrong' })).rejects.toEqual(
    new Error('Kannel sendsms returned HTTP 403; expected 202'),
  );
});
