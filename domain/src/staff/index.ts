export * from './staffMember';
