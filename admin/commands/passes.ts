import type { Command } from 'commander';

import { Option } from 'commander';
import { toBuffer } from 'qrcode';

import type { Pass, PassInput, PassType } from '@domain';

import { PASS_TYPES } from '@domain';

import type { ProcessContext } from '../ProcessContext';
import type { ProjectOptions, SiteOptions } from './shared';

import { issuePass } from '../../functions/src/operations/issuePass';
import { revokePass } from '../../functions/src/operations/revokePass';
import { formatSiteTime, parseSiteTime } from '../input/siteTime';
import { getSite } from '../operations/getSite';
import { getUnitByLabel } from '../operations/getUnitByLabel';
import { withServices } from '../withServices';
import { writeNewFile } from '../writeNewFile';
import { addProjectCommand, addSiteCommand, printFields } from './shared';

const QR_MODULE_SIZE_PX = 12;

interface IssuePassOptions extends SiteOptions {
  from?: string;
  output: string;
  requirePhoto?: boolean;
  to?: string;
  type: PassType;
  unit: string;
  visitor: string;
}

export function addPassCommands(program: Command, context: ProcessContext): void {
  addSiteCommand(program, 'issue-pass', 'issue a pass, signed with the key in QR_SIGNING_KEY')
    .requiredOption('--unit <label>', 'host unit, such as A-101 (required)')
    .requiredOption('--visitor <name>', 'visitor name (required)')
    .requiredOption('--output <file>', 'new PNG file for the QR code (required)')
    .addOption(new Option('--type <type>', 'pass type').choices(PASS_TYPES).default('single'))
    .option('--from <time>', 'start in the site\'s timezone: 2027-01-15 or "2027-01-15 09:00"')
    .option('--to <time>', 'end, inclusive; a date alone means the end of that day')
    .option('--require-photo', 'require a photo at entry')
    .action((options: IssuePassOptions) => runIssuePass(context, options));

  addProjectCommand(program, 'revoke-pass', 'revoke a pass')
    .requiredOption('--pass <id>', 'the passId that issue-pass printed (required)')
    .action((options: { pass: string } & ProjectOptions) =>
      withServices(context, options.project, async (services) => {
        printPass(context, await revokePass(services, options.pass.trim()));
      }),
    );
}

async function runIssuePass(context: ProcessContext, options: IssuePassOptions): Promise<void> {
  const signingKey = context.environment.QR_SIGNING_KEY;
  if (!signingKey) {
    throw new Error('set QR_SIGNING_KEY to the value of the Functions secret with that name');
  }
  await withServices(context, options.project, async (services) => {
    const { timezone } = await getSite(services, options.site);
    const unit = await getUnitByLabel(services, options.site, options.unit);
    const input: PassInput = {
      ...parseValidityWindow(options, timezone),
      requirePhoto: options.requirePhoto,
      type: options.type,
      unitId: unit.id,
      visitorName: options.visitor,
    };
    const { pass, shortCode } = await writeNewFile(options.output, async (file) => {
      const issuedPass = await issuePass({ firestore: services.firestore, signingKey }, input);
      await file.writeFile(await toBuffer(issuedPass.qrText, { scale: QR_MODULE_SIZE_PX }));
      return issuedPass;
    });
    printPass(context, pass);
    printFields(context, {
      qrCodeFile: options.output,
      shortCode: `${shortCode.slice(0, 4)}-${shortCode.slice(4)}`,
      validFrom: pass.validFrom && formatSiteTime(pass.validFrom, timezone),
      validTo: pass.validTo && formatSiteTime(pass.validTo, timezone),
    });
  });
}

function parseValidityWindow(
  { from, to, type }: IssuePassOptions,
  timezone: string,
): Pick<PassInput, 'validFrom' | 'validTo'> {
  if (type === 'temporary' && (from === undefined || to === undefined)) {
    throw new Error('a temporary pass requires both --from and --to');
  }
  const validFrom =
    from === undefined ? undefined : parseSiteTime('--from', from, timezone).firstMs;
  const validTo = to === undefined ? undefined : parseSiteTime('--to', to, timezone).lastMs;
  if (validTo !== undefined && validTo < Date.now()) {
    throw new Error(`--to "${to}" has already passed in ${timezone}`);
  }
  return { validFrom, validTo };
}

function printPass(context: ProcessContext, pass: Pass): void {
  printFields(context, {
    passId: pass.id,
    status: pass.status,
    type: pass.type,
    unit: pass.unitLabel,
    visitor: pass.visitorName,
  });
}
