import * as v from 'valibot';
import { localPartSchema } from '../fields/addresses';
import { businessNameSchema, emptySchema, timeZoneSchema } from '../fields/common';
import { reservationSchema } from './numbers';
import type { RouteTable } from './route';

export const onboardingRoutes = {
  getOnboarding: {
    method: 'GET',
    path: '/v1/onboarding',
    summary: 'Get the domain of free addresses and the current number reservation',
    access: 'user',
    input: emptySchema,
    output: v.object({ mailDomain: v.string(), reservation: v.nullable(reservationSchema) }),
  },
  checkLocalPart: {
    method: 'GET',
    path: '/v1/onboarding/address',
    summary: 'Check whether a free address is available',
    access: 'user',
    input: v.object({ localPart: localPartSchema }),
    output: v.object({ isAvailable: v.boolean(), message: v.nullable(v.string()) }),
  },
  createWorkspace: {
    method: 'POST',
    path: '/v1/workspace',
    summary: 'Complete onboarding; 409 number_taken or address_taken names the step to repeat',
    access: 'user',
    input: v.object({
      name: businessNameSchema,
      localPart: localPartSchema,
      timeZone: timeZoneSchema,
    }),
    output: v.object({ number: v.string(), address: v.string() }),
  },
} as const satisfies RouteTable;
