// Runs the Android VoskEngine under the line protocol that engineProcess.js documents.

import com.cuewren.speech.engine.VoskEngine
import com.cuewren.speech.engine.VoskLibrary
import com.cuewren.speech.engine.loadVoskLibrary
import com.sun.jna.Pointer
import java.io.File
import java.io.PrintStream
import java.util.concurrent.ConcurrentHashMap
import java.util.concurrent.locks.ReentrantLock
import kotlin.concurrent.thread
import kotlin.concurrent.withLock

private val output = PrintStream(System.out, true, "UTF-8")

// The main thread holds this to suspend the worker in its next onResult call.
private val workerGate = ReentrantLock()
private val livePointers = ConcurrentHashMap.newKeySet<Pointer>()

/** Records the native objects that have not been freed, since the JVM has no leak sanitizer. */
private class LeakTrackingLibrary(
    private val library: VoskLibrary,
) : VoskLibrary by library {
    override fun vosk_model_new(modelPath: String): Pointer? = library.vosk_model_new(modelPath)?.also { livePointers.add(it) }

    override fun vosk_recognizer_new(
        model: Pointer,
        sampleRate: Float,
    ): Pointer? =
        library.vosk_recognizer_new(model, sampleRate)?.also {
            livePointers.add(it)
        }

    override fun vosk_model_free(model: Pointer) {
        check(livePointers.remove(model)) { "Double free of a model" }
        library.vosk_model_free(model)
    }

    override fun vosk_recognizer_free(recognizer: Pointer) {
        check(livePointers.remove(recognizer)) { "Double free of a recognizer" }
        library.vosk_recognizer_free(recognizer)
    }
}

private object PrintingListener : VoskEngine.Listener {
    override fun onResult(
        sessionId: Int,
        json: String,
        isFinal: Boolean,
    ) {
        printMessage("result", "sessionId" to sessionId, "isFinal" to isFinal, "output" to json.replace('\n', ' '))
        workerGate.withLock {}
    }

    override fun onLevel(
        sessionId: Int,
        rms: Double,
    ) = printMessage("level", "sessionId" to sessionId, "rms" to rms)

    override fun onFailure(sessionId: Int) = printMessage("failure", "sessionId" to sessionId)
}

private fun printMessage(
    type: String,
    vararg fields: Pair<String, Any>,
) {
    output.println(fields.joinToString(",", "{\"type\":\"$type\",", "}") { (name, value) -> "\"$name\":$value" })
}

private fun exitWithError(message: String) {
    System.err.println(message)
    Runtime.getRuntime().halt(1)
}

private fun runCommand(
    engine: VoskEngine,
    line: String,
) {
    val argument = line.substringAfter(' ')
    when (val command = line.substringBefore(' ')) {
        "load" -> engine.loadModel({ File(argument) }, { exception -> printMessage("load", "ok" to (exception == null)) })
        "start" -> printMessage("start", "ok" to engine.startSession(argument.toInt()))
        "audio" -> argument.split(' ').let { fields -> engine.acceptAudio(fields.first().toInt(), parseSamples(fields.drop(1))) }
        "stop" -> engine.stopSession()
        "suspend" -> workerGate.lock()
        "resume" -> workerGate.unlock()
        else -> error("Unknown command: $command")
    }
}

private fun parseSamples(fields: List<String>): ShortArray = fields.map { it.toShort() }.toShortArray()

fun main() {
    Thread.setDefaultUncaughtExceptionHandler { _, exception -> exitWithError(exception.stackTraceToString()) }
    Runtime.getRuntime().addShutdownHook(
        thread(start = false) {
            if (livePointers.isNotEmpty()) exitWithError("${livePointers.size} native objects leaked")
        },
    )
    VoskEngine(PrintingListener) { LeakTrackingLibrary(loadVoskLibrary()) }.use { engine ->
        System.`in`.bufferedReader().forEachLine { runCommand(engine, it) }
    }
}
