import { AppError } from '../../errors/AppError.js';
import { decodeBase64, isEtiButtonPress } from './decoders.js';
import { ETI_COMMAND_UUID, ETI_MEASURE_COMMAND, findProtocol } from './protocols.js';

// Removing the subscription reports OperationCancelled, when `operation.fail` no longer has effect.
function monitorCharacteristic(characteristic, operation, onValue) {
  const subscription = characteristic.monitor((error, update) => {
    if (error) operation.fail(error);
    else onValue(decodeBase64(update.value));
  });
  operation.addCleanup(() => subscription.remove());
}

/** Asks an ETI probe to measure now, and again whenever its button is pressed. */
function requestEtiMeasurements(commandCharacteristic, operation) {
  function writeMeasureCommand() {
    const write = commandCharacteristic.isWritableWithResponse
      ? commandCharacteristic.writeWithResponse(ETI_MEASURE_COMMAND)
      : commandCharacteristic.writeWithoutResponse(ETI_MEASURE_COMMAND);
    write.catch(operation.fail);
  }

  monitorCharacteristic(commandCharacteristic, operation, (bytes) => {
    if (isEtiButtonPress(bytes)) writeMeasureCommand();
  });
  writeMeasureCommand();
}

/**
 * Returns the first temperature that the connected `device` sends. The value is never read
 * directly, because a read can return the measurement of the previous item.
 */
export async function measureTemperature(device, operation) {
  const { serviceUUIDs } = await operation.waitFor(device.discoverAllServicesAndCharacteristics());
  const protocol = findProtocol(serviceUUIDs);
  if (!protocol) {
    throw new AppError('probe_malformed_value', `No thermometer service in [${serviceUUIDs}]`);
  }

  const characteristics = await operation.waitFor(
    device.characteristicsForService(protocol.serviceUuid),
  );
  const firstValue = new Promise((resolve) => {
    characteristics
      .filter(({ uuid }) => protocol.valueUuids.includes(uuid))
      .forEach((characteristic) => monitorCharacteristic(characteristic, operation, resolve));
  });
  const commandCharacteristic = characteristics.find(({ uuid }) => uuid === ETI_COMMAND_UUID);
  if (commandCharacteristic) requestEtiMeasurements(commandCharacteristic, operation);

  const bytes = await operation.waitFor(firstValue);
  const valueC = protocol.decodeValue(bytes);
  if (valueC === null) {
    throw new AppError('probe_malformed_value', `No temperature in bytes [${bytes}]`);
  }
  return valueC;
}
