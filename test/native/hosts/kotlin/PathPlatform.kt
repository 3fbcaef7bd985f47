package imagechecker.host

import com.sun.nio.file.ExtendedOpenOption
import imagechecker.imageio.core.Destination
import imagechecker.imageio.core.ErrnoError
import imagechecker.imageio.core.ImageFile
import imagechecker.imageio.core.Json
import imagechecker.imageio.core.Platform
import imagechecker.imageio.core.ReadBackFile
import imagechecker.imageio.core.json
import imagechecker.imageio.core.part
import java.io.InputStream
import java.net.URI
import java.nio.ByteBuffer
import java.nio.channels.FileChannel
import java.nio.file.DirectoryNotEmptyException
import java.nio.file.FileAlreadyExistsException
import java.nio.file.Files
import java.nio.file.LinkOption
import java.nio.file.NoSuchFileException
import java.nio.file.Path
import java.nio.file.StandardOpenOption
import kotlin.io.path.listDirectoryEntries
import kotlin.io.path.name

/** `java.nio.file` turns these errnos into classes and drops their text. */
private fun <Value> withErrno(work: () -> Value): Value = try {
    work()
} catch (_: NoSuchFileException) {
    throw ErrnoError("ENOENT")
} catch (_: FileAlreadyExistsException) {
    throw ErrnoError("EEXIST")
} catch (_: DirectoryNotEmptyException) {
    throw ErrnoError("ENOTEMPTY")
}

/** Stands where Android's document providers do on a phone. */
class PathPlatform(private val maxReadBytes: Int) : Platform {
    private fun pathOf(uri: String) = Path.of(URI(uri))

    override fun fileFacts(uri: String): Json = withErrno {
        val path = pathOf(uri)
        json(
            "sizeBytes" to Files.size(path),
            "modifiedMs" to Files.getLastModifiedTime(path).toMillis(),
            "canSeek" to Files.isRegularFile(path),
        )
    }

    override fun openImage(uri: String): ImageFile = object : ImageFile(withErrno { FileChannel.open(pathOf(uri)) }) {
        override fun read(into: ByteBuffer, position: Long): Int {
            val count = super.read(into.part(into.position(), minOf(into.remaining(), maxReadBytes)), position)
            into.position(into.position() + maxOf(count, 0))
            return count
        }
    }

    override fun openStream(uri: String): InputStream = pathOf(uri).toFile().inputStream()

    override fun openFolder(uri: String): Destination = PathDestination(pathOf(uri))

    override fun allocateAligned(bytes: Int): ByteBuffer =
        ByteBuffer.allocateDirect(bytes + 4096).alignedSlice(4096).part(0, bytes)
}

private class PathDestination(private val root: Path) : Destination {
    private fun isFolder(path: Path) = Files.isDirectory(path, LinkOption.NOFOLLOW_LINKS)

    override fun facts(): Json = withErrno {
        val store = Files.getFileStore(root)
        json(
            "identity" to root.toString(),
            "name" to root.name,
            "isReadOnly" to store.isReadOnly,
            "freeBytes" to store.usableSpace,
            "totalBytes" to store.totalSpace,
            "clusterBytes" to store.blockSize,
        )
    }

    override fun list(path: String): List<Json> = withErrno {
        root.resolve(path).listDirectoryEntries().map {
            json("name" to it.name, "isFolder" to isFolder(it), "sizeBytes" to if (isFolder(it)) 0 else Files.size(it))
        }
    }

    override fun makeFolderIfMissing(path: String) {
        if (!isFolder(root.resolve(path))) withErrno { Files.createDirectory(root.resolve(path)) }
    }

    override fun create(path: String): FileChannel = withErrno {
        FileChannel.open(root.resolve(path), StandardOpenOption.CREATE_NEW, StandardOpenOption.WRITE)
    }

    override fun flushFolder(path: String) = withErrno { FileChannel.open(root.resolve(path)).use { it.force(true) } }

    override fun openForReadBack(path: String): ReadBackFile =
        runCatching { ReadBackFile(FileChannel.open(root.resolve(path), ExtendedOpenOption.DIRECT), true) }
            .getOrElse { ReadBackFile(FileChannel.open(root.resolve(path)), false) }

    override fun removeIfPresent(path: String) {
        withErrno { Files.deleteIfExists(root.resolve(path)) }
    }
}
