import {
  CODE_LIFETIME_MINUTES,
  emailSchema,
  loginSchema,
  passwordResetSchema,
  phoneSchema,
  phoneSignInSchema,
  revocationSchema,
  signUpSchema,
} from '@frontbench/rules/accounts';
import { nameField } from '@frontbench/rules/fields';
import Bowser from 'bowser';
import express, { Router } from 'express';
import { enforceSharedLimit } from '../../services/accounts/limits.js';
import {
  requestPasswordResetCode,
  requestPhoneCode,
  requestSignUpCode,
  resetPassword,
  signInWithPassword,
  signInWithPhone,
  signUpWithEmail,
} from '../../services/accounts/signIn.js';
import { revokeTokenByHash } from '../../services/tokens.js';

const MAX_USER_AGENT_LENGTH = 300;
const parseJson = express.json({ limit: '8kb' });

/** The phone app sends `deviceName`. A browser is named after its User-Agent header. */
function getDeviceName(request) {
  const sentName = nameField.safeParse(request.body.deviceName).data;
  if (sentName) return sentName;
  const userAgent = request.get('User-Agent')?.slice(0, MAX_USER_AGENT_LENGTH);
  const { browser, os } = userAgent ? Bowser.parse(userAgent) : {};
  return browser?.name && os.name ? `${browser.name} on ${os.name}` : 'Unknown device';
}

export function createAuthRouter(context) {
  const router = Router();

  function addCodeRoute(path, schema, requestCode) {
    router.post(path, parseJson, async (request, response) => {
      const input = schema.parse(request.body);
      await enforceSharedLimit(context, 'codesPerIp', request.ip);
      await requestCode(context, input);
      response.json({ expiresInMinutes: CODE_LIFETIME_MINUTES });
    });
  }

  function addSignInRoute(path, schema, signIn) {
    router.post(path, parseJson, async (request, response) => {
      const input = schema.parse(request.body);
      await enforceSharedLimit(context, 'loginsPerIp', request.ip);
      response.json(await signIn(context, input, getDeviceName(request)));
    });
  }

  addCodeRoute('/auth/otp/request', phoneSchema, requestPhoneCode);
  addSignInRoute('/auth/otp/verify', phoneSignInSchema, signInWithPhone);
  addSignInRoute('/auth/login', loginSchema, signInWithPassword);
  addCodeRoute('/auth/signup/request', emailSchema, requestSignUpCode);
  addSignInRoute('/auth/signup', signUpSchema, signUpWithEmail);
  addCodeRoute('/auth/password-reset/request', emailSchema, requestPasswordResetCode);
  addSignInRoute('/auth/password-reset', passwordResetSchema, resetPassword);

  router.post('/auth/revoke', parseJson, async (request, response) => {
    await revokeTokenByHash(context, revocationSchema.parse(request.body).tokenHash);
    response.status(204).end();
  });

  return router;
}
