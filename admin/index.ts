import { runProgram } from './runProgram';

const { argv, env, stderr, stdin, stdout } = process;

void runProgram(argv.slice(2), { environment: env, stderr, stdin, stdout }).then((exitCode) => {
  process.exitCode = exitCode;
});
