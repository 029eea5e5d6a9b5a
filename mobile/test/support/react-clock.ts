// React keeps the clock that it finds on loading, which fake timers never reach. With this one stopped,
// a busy machine cannot change where React pauses, and React stops recording a stack for each element.
performance.now = () => 0;
