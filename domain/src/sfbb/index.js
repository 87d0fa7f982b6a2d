export * from './starterRecords.js';
