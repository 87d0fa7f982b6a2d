import express from 'express';
import { createHealthController } from '../controllers/healthController.js';

export function createHealthRouter(dependencies) {
  const { checkHealth } = createHealthController(dependencies);

  return express.Router().get('/', checkHealth);
}
