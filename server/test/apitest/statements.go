package apitest

import (
	"context"
	"sync/atomic"
	"time"

	"gorm.io/gorm/logger"
)

// statementCounter is a GORM logger, because GORM traces every statement that it runs.
type statementCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}

// CountStatements returns how many SQL statements the server runs during sendRequests.
func (s *Server) CountStatements(sendRequests func()) int {
	earlierCount := s.statements.count.Load()
	sendRequests()
	return int(s.statements.count.Load() - earlierCount)
}
