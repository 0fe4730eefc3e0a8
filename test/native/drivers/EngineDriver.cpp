// Runs the iOS VoskEngine under the line protocol that engineProcess.js documents.

#include <algorithm>
#include <iostream>
#include <sstream>

#include "VoskEngine.h"

using cuewren::VoskEngine;

namespace {

std::mutex outputMutex;
// The main thread holds this to suspend the worker in its next onResult call.
std::mutex workerGate;

template <typename... Parts>
void printMessage(const char *type, const Parts &...fields)
{
  const std::lock_guard<std::mutex> lock(outputMutex);
  std::cout << std::boolalpha << R"({"type":")" << type << R"(",)";
  (std::cout << ... << fields) << "}" << std::endl;
}

void handleResult(int sessionId, std::string json, bool isFinal)
{
  std::replace(json.begin(), json.end(), '\n', ' ');
  printMessage("result", R"("sessionId":)", sessionId, R"(,"isFinal":)", isFinal, R"(,"output":)", json);
  const std::lock_guard<std::mutex> lock(workerGate);
}

void runCommand(VoskEngine &engine, const std::string &line)
{
  std::istringstream input(line);
  std::string command;
  input >> command >> std::ws;
  int sessionId = 0;
  if (command == "load") {
    std::string modelDirectory;
    std::getline(input, modelDirectory);
    engine.loadModel(modelDirectory, [](bool isLoaded) { printMessage("load", R"("ok":)", isLoaded); });
  } else if (command == "start") {
    input >> sessionId;
    printMessage("start", R"("ok":)", engine.startSession(sessionId));
  } else if (command == "audio") {
    input >> sessionId;
    VoskEngine::AudioBlock samples;
    for (int16_t sample = 0; input >> sample;) {
      samples.push_back(sample);
    }
    engine.acceptAudio(sessionId, samples);
  } else if (command == "stop") {
    engine.stopSession();
  } else if (command == "suspend") {
    workerGate.lock();
  } else if (command == "resume") {
    workerGate.unlock();
  } else {
    throw std::invalid_argument("Unknown command: " + command);
  }
}

} // namespace

int main()
{
  // A tied std::cin would flush std::cout without holding outputMutex.
  std::cin.tie(nullptr);
  VoskEngine engine({
      handleResult,
      [](int sessionId, double rms) { printMessage("level", R"("sessionId":)", sessionId, R"(,"rms":)", rms); },
      [](int sessionId) { printMessage("failure", R"("sessionId":)", sessionId); },
  });
  for (std::string line; std::getline(std::cin, line);) {
    runCommand(engine, line);
  }
}
