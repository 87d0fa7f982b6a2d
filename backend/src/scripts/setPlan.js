import { normalizeEmail, PLAN_FEATURES } from '@apronlog/domain';
import { parseDatabaseUrl } from '../config.js';
import { connectPool } from '../database/pool.js';
import { CommandError, runCommand } from '../errors/commandError.js';
import { createLogger } from '../logger.js';
import { setPlanByEmail } from '../services/planService.js';

const PLANS = Object.keys(PLAN_FEATURES);
const USAGE = `Usage: npm run set-plan --workspace backend -- <email> <${PLANS.join('|')}>`;

function parseArguments(commandArguments) {
  if (commandArguments.length !== 2) throw new CommandError(USAGE);
  const plan = commandArguments[1].toLowerCase();
  if (!PLANS.includes(plan)) {
    throw new CommandError(`plan must be one of ${PLANS.join(', ')}, received ${plan}`);
  }
  return { email: normalizeEmail(commandArguments[0]), plan };
}

await runCommand(async () => {
  const { email, plan } = parseArguments(process.argv.slice(2));
  const pool = await connectPool(parseDatabaseUrl(process.env), createLogger());
  const entitlement = await setPlanByEmail(pool, email, plan);
  await pool.end();
  if (!entitlement) throw new CommandError(`no account has email ${email}`);
  console.log(`${email} is on the ${entitlement.plan} plan`);
});
