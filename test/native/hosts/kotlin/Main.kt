package imagechecker.host

import com.google.gson.GsonBuilder
import com.google.gson.JsonSerializer
import imagechecker.imageio.core.ImageIo
import imagechecker.imageio.core.Json
import imagechecker.imageio.core.STEP_BYTES
import imagechecker.imageio.core.Transfer
import imagechecker.imageio.core.field
import imagechecker.imageio.core.json
import imagechecker.imageio.core.smallRequest
import java.io.File
import java.nio.ByteBuffer
import java.security.MessageDigest
import java.util.Base64
import kotlin.concurrent.thread
import kotlin.system.exitProcess

private val bytesAsBase64 =
    JsonSerializer<ByteArray> { bytes, _, context ->
        context.serialize(mapOf("base64" to Base64.getEncoder().encodeToString(bytes)))
    }
private val gson = GsonBuilder().registerTypeAdapter(ByteArray::class.java, bytesAsBase64).create()

private fun parse(text: String): Json = gson.fromJson<Json>(text, Map::class.java)

private fun send(message: Json) = println(gson.toJson(message))

/** The benchmark's yardstick: the same digest with no file behind it. */
private fun digestFromMemory(steps: Int) {
    val digest = MessageDigest.getInstance("SHA-256")
    val buffer = ByteBuffer.allocateDirect(STEP_BYTES)
    repeat(steps) { digest.update(buffer.duplicate()) }
}

/** Serves the Kotlin core over standard input and output, one JSON value a line, as the Expo glue does on a phone. */
fun main(args: Array<String>) {
    val (storage, statusFile, maxReadBytes) = args
    val io = ImageIo(PathPlatform(maxReadBytes.toInt())) { send(json("event" to "onProgress", "payload" to it)) }
    val transfer = Transfer(File(storage), File(statusFile)) { send(json("event" to "onTransfer", "payload" to it)) }

    fun answer(method: String, request: String, literals: ByteArray): Any = when (method) {
        "fileFacts" -> io.fileFacts(parse(request))
        "read" -> io.read(parse(request))
        "spool" -> io.spool(parse(request))
        "hash" -> io.hash(parse(request))
        "finishDigest" -> io.finishDigest(request)
        "copy" -> io.copy(parse(request), literals)
        "compare" -> io.compare(parse(request), literals)
        "folderFacts" -> io.folderFacts(parse(request))
        "list" -> io.list(parse(request))
        "remove" -> io.remove(parse(request))
        "cancel" -> io.cancel(request)
        "request" -> smallRequest(parse(request))
        "start" -> transfer.start(parse(request))
        "pause" -> transfer.pause()
        "forget" -> transfer.forget()
        "status" -> json("transfer" to transfer.status())
        "digestFromMemory" -> digestFromMemory(request.toInt())
        else -> error("No such call: $method")
    }

    for (call in generateSequence(::readlnOrNull).map(::parse)) {
        thread {
            val result =
                runCatching {
                    answer(
                        call.field("method"),
                        call.field("request"),
                        Base64.getDecoder().decode(call.field<String>("literals")),
                    )
                }
            send(
                json(
                    "id" to call["id"],
                    "result" to result.getOrNull().takeIf { it != Unit },
                    "error" to result.exceptionOrNull()?.stackTraceToString(),
                ),
            )
        }
    }
    exitProcess(0)
}
