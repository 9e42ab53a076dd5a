// Preloaded into the command. It counts the writes sent to either engine, and kills its own process
// with SIGKILL just before the one numbered KILL_AT_WRITE. A process that survives reports its count.
import Database from 'better-sqlite3';
import pg from 'pg';

let writes = 0;

function countCalls(prototype, method, isWrite = () => true) {
  const original = prototype[method];
  prototype[method] = function (...args) {
    if (isWrite(...args) && (writes += 1) === Number(process.env.KILL_AT_WRITE)) {
      process.kill(process.pid, 'SIGKILL');
    }
    return original.apply(this, args);
  };
}

countCalls(Database.prototype, 'exec');
countCalls(Object.getPrototypeOf(new Database().prepare('select 1')), 'run');
countCalls(pg.Client.prototype, 'query', (query) => !/^\s*select/i.test(query));
process.on('exit', () => process.stderr.write(`writes: ${writes}\n`));
