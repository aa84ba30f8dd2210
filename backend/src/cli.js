import { Command } from 'commander';
import { InputError } from './common/errors.js';
import { formatCount } from './common/format.js';
import { resolveUserPath } from './common/resolveUserPath.js';
import { prune, publish, validate } from './modules/publishing/index.js';
import { formatCoverage } from './modules/publishing/reports/formatCoverage.js';
import { formatPruneSummary, formatPublishSummary } from './modules/publishing/reports/formatSummary.js';
import { withProgressBar } from './modules/publishing/reports/withProgressBar.js';

const SOURCE_ARGUMENT = ['<sourceDirectory>', 'the directory that holds sites.csv or sites.xlsx', resolveUserPath];

const program = new Command('npm run content --').description('Publishes Meandros content.').showHelpAfterError();

program
  .command('validate')
  .description('report every problem, or the coverage and download size of each site')
  .argument(...SOURCE_ARGUMENT)
  .action(async (sourceDirectory) => {
    console.log(formatCoverage(await withProgressBar((onProgress) => validate({ sourceDirectory, onProgress }))));
  });

program
  .command('publish')
  .description('convert what changed and write the files that the app downloads')
  .argument(...SOURCE_ARGUMENT)
  .requiredOption('--output <outputDirectory>', 'the directory that the web server serves', resolveUserPath)
  .option('--dry-run', 'print the summary and write nothing')
  .option('--remove-site <slug>', 'withdraw a published site; repeat it for each site', (slug, slugs = []) => [
    ...slugs,
    slug,
  ])
  .action(async (sourceDirectory, { output, dryRun, removeSite }) => {
    const options = { sourceDirectory, outputDirectory: output, isDryRun: dryRun, removedSlugs: removeSite };
    console.log(
      formatPublishSummary(await withProgressBar((onProgress) => publish({ ...options, onProgress })), options),
    );
  });

program
  .command('export-signs')
  .description("write a print-ready PDF of one site's signs")
  .argument(...SOURCE_ARGUMENT)
  .requiredOption('--site <slug>', 'the slug of the site')
  .requiredOption('--output <file>', 'the PDF file to write', resolveUserPath)
  .action(async (sourceDirectory, { site, output }) => {
    // PDFKit is slow to load, and only this command needs it.
    const { exportSigns } = await import('./modules/signs/exportSigns.js');
    const { signCount } = await exportSigns({ sourceDirectory, slug: site, outputPath: output });
    console.log(`Wrote ${formatCount(signCount, 'sign')} to ${output}.`);
  });

program
  .command('prune')
  .description('delete the published files that have been unreferenced for 7 days')
  .argument('<outputDirectory>', 'the output directory of publish', resolveUserPath)
  .action(async (outputDirectory) => console.log(formatPruneSummary(await prune({ outputDirectory }))));

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a full disk or a denied permission, names its cause and path in its message.
  console.error(error instanceof InputError || error.syscall ? error.message : error);
  process.exitCode = 1;
}
