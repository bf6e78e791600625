const {default: Sequencer} = require('@jest/test-sequencer');
const {partition} = require('es-toolkit');

const SLOW_TEST_PATTERN = /[\\/]resilience[\\/]|\.tsx$/;

/** Without cached durations Jest starts the largest files first, which leaves short, slow files running alone at the end. */
module.exports = class SlowFirstSequencer extends Sequencer {
  async sort(tests) {
    return partition(
      await super.sort(tests),
      ({path, duration}) =>
        duration === undefined && SLOW_TEST_PATTERN.test(path),
    ).flat();
  }
};
