import {randomUUID} from 'node:crypto';

export function buildApplication(overrides = {}) {
  const timestamp = new Date().toISOString();
  return {
    id: randomUUID(),
    date: '2024-12-12',
    datePrecision: 'day',
    type: 'filler',
    productName: 'Example Filler',
    brand: 'Acme',
    batch: 'L2291',
    expiryDate: '2027-03-01',
    amount: 1.5,
    unit: 'mL',
    regionIds: ['lips_upper'],
    source: 'self',
    status: 'confirmed',
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  };
}

export function buildUser(overrides = {}) {
  const timestamp = new Date().toISOString();
  return {
    id: randomUUID(),
    email: 'marina@example.com',
    displayName: 'Marina Exemplo',
    role: 'patient',
    locale: 'pt-BR',
    hasPassword: true,
    clinic: null,
    consentVersion: 1,
    consentedAt: timestamp,
    createdAt: timestamp,
    ...overrides,
  };
}
