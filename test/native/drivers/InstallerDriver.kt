// Usage: InstallerDriverKt <sourceDirectory> <rootDirectory> <installationId> <modelName>
// Prints the installed model's directory, or the error code.

import com.cuewren.speech.engine.ModelInstaller
import com.cuewren.speech.engine.SpeechException
import java.io.File
import java.io.InputStream

private class DirectorySource(
    private val directory: File,
) : ModelInstaller.Source {
    override fun listEntries(path: String): List<String> = File(directory, path).list().orEmpty().sorted()

    override fun openFile(path: String): InputStream = File(directory, path).inputStream()
}

fun main(arguments: Array<String>) {
    val (sourceDirectory, rootDirectory, installationId, modelName) = arguments
    val installer = ModelInstaller(DirectorySource(File(sourceDirectory)), File(rootDirectory), installationId)
    try {
        print(installer.installModel(modelName))
    } catch (exception: SpeechException) {
        print(exception.error.code)
    }
}
