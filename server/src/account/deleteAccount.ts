import { deleteAccountRequestSchema } from '@sunweeks/domain/accountDeletion';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineJsonSecret } from 'firebase-functions/params';
import { defineCallable } from '../callables/defineCallable';
import { createAppleClient } from './appleClient';
import { APPLE_SIGN_IN_SECRET_NAME } from './appleSignInSecret';
import { deleteUserAccount } from './deleteUserAccount';

const appleSignInSecret = defineJsonSecret<unknown>(APPLE_SIGN_IN_SECRET_NAME);
const appleClient = createAppleClient({ readSecret: () => appleSignInSecret.value() });

export const deleteAccount = defineCallable(
  deleteAccountRequestSchema,
  async (request, caller) => {
    const services = { firestore: getFirestore(), auth: getAuth(), appleClient };
    await deleteUserAccount(services, caller.uid, request);
    return {};
  },
  { secrets: [appleSignInSecret] },
);
